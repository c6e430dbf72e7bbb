import type {NotificationData, SignInProvider} from '@noshnod/contract';
import type {Navigator} from './Navigator';
import type {Observed, Unsubscribe} from './Observed';

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

/** The keychain, which holds one secret. */
export interface SecureStorage {
    read(): Promise<string | null>;
    write(secret: string): Promise<void>;
    clear(): Promise<void>;
}

export interface HttpRequest {
    method: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
}

export type Http = (url: string, request: HttpRequest) => Promise<{status: number; text(): Promise<string>}>;

export interface SocketListener {
    onOpen(): void;
    onMessage(text: string): void;
    /** Also called when the socket could not be opened. */
    onClose(code: number | undefined): void;
}

export interface RawSocket {
    send(text: string): void;
    close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => RawSocket;

/** `undetermined` means that the system would show its prompt, which Android also does after one denial. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Permission {
    check(): Promise<PermissionState>;
    request(): Promise<PermissionState>;
}

export interface Location {
    permission: Permission;
    /** Rejects when there is no fix in time. */
    getPosition(timeoutMs: number): Promise<{lat: number; lon: number}>;
}

export interface Notifications {
    permission: Permission;
    show(notification: {title: string; body: string; data: NotificationData}): Promise<void>;
    clearAll(): Promise<void>;
    /** Includes the tap that launched the app. */
    onTap(listener: (data: unknown) => void): Unsubscribe;
}

export interface SocialSignIn {
    /** Runs the code flow with PKCE and a nonce. Gives null when the user cancels. */
    authorize(provider: SignInProvider): Promise<{idToken: string; nonce: string} | null>;
}

export interface CrashReports {
    setUserId(userId: string | null): void;
    report(error: Error): void;
}

export interface DeviceInfo {
    platform: 'ios' | 'android';
    model: string;
    appVersion: string;
}

export interface PhotoPicker {
    /** Gives null when the user cancels. */
    pick(): Promise<{base64: string; uri: string} | null>;
}

export interface Links {
    open(url: string): Promise<void>;
    openSystemSettings(): Promise<void>;
    /** Includes the link that launched the app. */
    onIncoming(listener: (url: string) => void): Unsubscribe;
}

/** Everything outside the app. An entry point builds one and hands it to `startApp`. */
export interface Device {
    navigator: Navigator;
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    http: Http;
    openSocket: OpenSocket;
    /** The system's view, which may hasten a reconnect but never blocks one. */
    isConnected: Observed<boolean>;
    isForeground: Observed<boolean>;
    colorScheme: Observed<'light' | 'dark'>;
    location: Location;
    notifications: Notifications;
    socialSignIn: SocialSignIn;
    crashReports: CrashReports;
    info: DeviceInfo;
    /** A language tag, such as `en-US`. */
    locale: string;
    copyToClipboard(text: string): void;
    photoPicker: PhotoPicker;
    share(message: string): Promise<void>;
    links: Links;
    /** `serverUrl` has no trailing slash. */
    settings: {serverUrl: string};
}
