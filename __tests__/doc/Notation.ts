import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';

/** Writes schemas as doc/api.md does. Those in `named` go by their names, and any other is spelled out. */
export default class Notation {
    constructor(named) {
        this.named = Object.entries(named);
    }

    refer(schema) {
        return this.named.find(([, known]) => known === schema)?.[0] ?? this.define(schema);
    }

    define(schema) {
        switch (schema.type) {
            case 'object':
                return this.fields(schema.shape, schema);
            case 'array':
                return `${this.refer(schema.element)}[]`;
            case 'tuple':
                return `[${schema.def.items.map(item => this.refer(item)).join(', ')}]`;
            case 'union':
                return schema.options.map(option => this.refer(option)).join(' or ');
            case 'enum':
                return schema.options.map(option => `"${option}"`).join(' or ');
            case 'literal':
                return `"${schema.value}"`;
            case 'nullable':
                return `${this.refer(schema.unwrap())} or null`;
            case 'optional':
                return this.refer(schema.unwrap());
            case 'default':
                return `${this.refer(schema.unwrap())} = ${JSON.stringify(schema.parse(undefined))}`;
            case 'pipe':
                return this.refer(schema.out);
            case 'number':
                return describeNumber(schema);
            default:
                return schema.type;
        }
    }

    fields(shape, self?) {
        const parts = this.named.filter(([, schema]) => schema !== self && isPartOf(shape, schema.shape));
        const [name, part] = maxBy(parts, ([, schema]) => Object.keys(schema.shape).length) ?? [];
        const rest = Object.entries(omit(shape, Object.keys(part?.shape ?? {}))).map(
            ([field, schema]) => `${field}${schema.type === 'optional' ? '?' : ''}: ${this.refer(schema)}`,
        );
        return name && rest.length === 0 ? name : `{${[...(name ? [`...${name}`] : []), ...rest].join(', ')}}`;
    }
}

function isPartOf(shape, part = {}) {
    const fields = Object.keys(part);
    return fields.length > 0 && fields.every(field => shape[field] === part[field]);
}

function describeNumber({format, minValue, maxValue}) {
    const kind = format?.includes('int') ? 'int' : 'number';
    // An integer format brings bounds of its own, which say nothing.
    return maxValue < 2 ** 31 - 1 ? `${kind}(${minValue}..${maxValue})` : kind;
}
