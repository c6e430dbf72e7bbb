import type {Point} from '../../../rules/geometry';
import middleOf from '../middleOf';
import type {OutsideRecord, Tags} from '../OutsideRecord';
import type {default as Block, Locator} from './Block';
import {ELEMENT, GROUP, MEMBER_TYPE, NODES, RELATION, WAY} from './fields';
import IdMap from './IdMap';
import {readDeltas, readInteger, readIntegers} from './messages';

interface Feature {
    tags: Tags;
    nodeIds?: number[];
    wayIds?: number[];
}

/**
 * Gathers the wanted elements of a map from its blocks, with the ways and nodes that give them a position. A relation
 * names its ways and a way its nodes, so it needs to see relations first and nodes last.
 */
export default class Harvest {
    /** Something was found to be needed after elements of its type had gone by. */
    needsAnotherPass = false;
    private readonly features = new Map<string, Feature>();
    // A key without a value is needed, and not yet seen.
    private readonly ways = new IdMap<number[] | undefined>();
    private readonly nodes = new IdMap<Point | undefined>();
    private passed = {ways: false, nodes: false};

    startPass(): void {
        this.needsAnotherPass = false;
        this.passed = {ways: false, nodes: false};
    }

    take(block: Block): void {
        block.elements(GROUP.relations).forEach(relation => this.takeRelation(block, relation));
        block.elements(GROUP.ways).forEach(way => this.takeWay(block, way));
        block.elements(GROUP.denseNodes).forEach(run => this.takeNodes(block, run, block.wantedDenseTags(run)));
        // Apart from its tags, a single node reads as a dense run of one.
        block.elements(GROUP.nodes).forEach(node => this.takeNodes(block, node, [block.wantedTags(node)]));
    }

    records(): OutsideRecord[] {
        return Array.from(this.features, ([id, {tags, nodeIds = [], wayIds = []}]) => {
            const outline = [...nodeIds, ...wayIds.flatMap(wayId => this.ways.get(wayId) ?? [])];
            return {label: id, id, tags, point: middleOf(outline.flatMap(nodeId => this.nodes.get(nodeId) ?? []))};
        });
    }

    private need(type: 'ways' | 'nodes', ids: number[]): number[] {
        for (const id of ids.filter(candidate => !this[type].has(candidate))) {
            this[type].set(id, undefined);
            this.needsAnotherPass ||= this.passed[type];
        }
        return ids;
    }

    private takeRelation(block: Block, relation: Uint8Array): void {
        const tags = block.wantedTags(relation);
        if (tags) {
            const types = readIntegers(relation, RELATION.memberTypes);
            const ids = readDeltas(relation, RELATION.memberIds);
            const members = (type: number): number[] => ids.filter((_, index) => types[index] === type);
            this.features.set(`relation/${readInteger(relation, ELEMENT.id)}`, {
                tags,
                nodeIds: this.need('nodes', members(MEMBER_TYPE.node)),
                wayIds: this.need('ways', members(MEMBER_TYPE.way)),
            });
        }
    }

    private takeWay(block: Block, way: Uint8Array): void {
        this.passed.ways = true;
        const id = readInteger(way, ELEMENT.id) ?? 0;
        const tags = block.wantedTags(way);
        if (tags) {
            this.features.set(`way/${id}`, {tags, wayIds: [id]});
        }
        if (tags || this.ways.has(id)) {
            const nodeIds = readDeltas(way, WAY.nodeIds);
            // Some maps put the nodes' positions on the way, and leave the nodes out.
            const locate = block.locator(way, WAY);
            if (locate(0)) {
                nodeIds.forEach((nodeId, index) => this.nodes.set(nodeId, locate(index)));
            }
            this.ways.set(id, this.need('nodes', nodeIds));
        }
    }

    private takeNodes(block: Block, run: Uint8Array, tagsByIndex: (Tags | undefined)[]): void {
        this.passed.nodes = true;
        let locate: Locator | undefined;
        readDeltas(run, NODES.ids).forEach((id, index) => {
            const tags = tagsByIndex[index];
            if (tags) {
                this.features.set(`node/${id}`, {tags, nodeIds: [id]});
            }
            if (tags || this.nodes.has(id)) {
                locate ??= block.locator(run, NODES);
                this.nodes.set(id, locate(index));
            }
        });
    }
}
