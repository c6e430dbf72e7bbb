import {z} from 'zod';
import {personSchema} from './accounts';
import {idSchema, instantSchema, requiredText} from './fields';
import {sessionSummarySchema} from './history';
import {limits} from './limits';
import {lastSetupSchema} from './setup';

export const groupNameSchema = requiredText(limits.groupNameLength, 'Enter a name for the group.');

export const memberSchema = personSchema.extend({role: z.enum(['owner', 'member']), joinedAt: instantSchema});
export type Member = z.infer<typeof memberSchema>;

export const groupSchema = z.object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    inviteCode: z.string(),
    createdAt: instantSchema,
    /** Longest-standing first. */
    members: z.array(memberSchema),
    /** The newest session, active or ended. */
    latestSession: sessionSummarySchema.nullable(),
    lastSetup: lastSetupSchema.nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const invitationSchema = z.object({
    groupId: idSchema,
    groupName: z.string(),
    inviteCode: z.string(),
    inviter: personSchema,
    createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
