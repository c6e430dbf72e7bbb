import {randomUUID} from 'node:crypto';

export const field = (phone, label) => phone.screen.getByLabel(label, {exact: true});

export const newCredentials = () => ({email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse'});

export async function signIn(phone, {email, password}) {
    await field(phone, 'Email').fill(email);
    await field(phone, 'Password').fill(password);
    await phone.tap('Sign in');
}

export async function createAccount(phone, {email, password} = newCredentials()) {
    await phone.tap('Create an account');
    await field(phone, 'Email').fill(email);
    await field(phone, 'Choose a password').fill(password);
    await phone.tap('Create account');
}

export async function introduce(phone, name) {
    await field(phone, 'Your name').fill(name);
    await phone.tap('Continue');
}
