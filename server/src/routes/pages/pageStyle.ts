export const PAGE_STYLE = `
:root {
    color-scheme: light dark;
    --ground: #fff8f1; --card: #fff; --line: #ecdfd3; --ink: #2b1a12; --quiet: #6f5a4e; --accent: #c2410c;
}
@media (prefers-color-scheme: dark) {
    :root { --ground: #1a120e; --card: #271c16; --line: #43332a; --ink: #fbefe6; --quiet: #c2ada0; --accent: #fb923c; }
}
* { box-sizing: border-box; }
body {
    display: flex; flex-direction: column; min-height: 100dvh; max-width: 42rem; margin: 0 auto; padding: 1.5rem;
    background: var(--ground); color: var(--ink); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 0.625rem; font-size: 1.25rem; font-weight: 700; }
header svg { width: 2.5rem; }
main { flex: 1; padding: 2rem 0; }
h1 { margin: 0 0 0.5rem; font-size: 1.875rem; line-height: 1.2; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
p, li { margin: 0.5rem 0; }
ul { margin: 0; padding-left: 1.25rem; }
a { color: var(--accent); }
footer { border-top: 1px solid var(--line); text-align: center; }
footer a { display: inline-block; padding: 0.75rem; }
.link { display: flex; flex-direction: column; gap: 0.75rem; max-width: 24rem; margin: 8vh auto 0; text-align: center; }
.link > * { margin: 0; }
.link .code {
    margin-top: 0.75rem; padding: 1rem 0 1rem 0.2em; border: 1px solid var(--line); border-radius: 1rem;
    background: var(--card); font: 700 2.5rem ui-monospace, monospace; letter-spacing: 0.2em; user-select: all;
}
.link .button {
    margin: 0.75rem 0; padding: 0.875rem; border-radius: 1rem;
    background: #c2410c; color: #fff; font-weight: 600; text-decoration: none;
}
.link .button:active { background: #9a3412; }
.quiet { color: var(--quiet); font-size: 0.9375rem; }
`;
