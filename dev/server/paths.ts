/** The routes that only a development server has. */
export const devPaths = {
    testLogin: '/dev/test-login',
    rebuilds: '/dev/rebuilds',
    openId: '/dev/openid',
    openIdRedirect: '/dev/signed-in',
} as const;
