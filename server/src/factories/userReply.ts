import type {User as UserReply} from '@noshnod/contract';
import type User from '../entities/User';

export function toUserReply(user: User): UserReply {
    return {
        id: user.id,
        displayName: user.displayName,
        photoUrl: user.photoUrl,
        email: user.email,
        hasPassword: user.passwordHash !== null,
        units: user.units,
        pushEnabled: user.pushEnabled,
        createdAt: user.createdAt.toISOString(),
    };
}
