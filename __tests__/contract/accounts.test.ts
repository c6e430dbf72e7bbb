import {emailSchema} from '@noshnod/contract';

test.each(['ada+lunch@mail.example.co.uk', "o'neil@example.com", 'zoë@bücher.example'])('%s is an email', email => {
    expect(emailSchema.parse(` ${email.toUpperCase()} `)).toBe(email);
});

test.each(['ada', 'ada@example', 'ada@example,com', 'ada@example..com', 'ada@example.com.', 'a da@example.com'])(
    '%s is a slip of the finger',
    typed => {
        expect(emailSchema.safeParse(typed).error.issues[0].message).toBe(
            'Enter an email address like name@example.com.',
        );
    },
);
