/** The ground behind a place's illustration in each theme, and a color for its crockery that stands out on both. */
export const placeTints = [
    {light: '#FFC9A8', dark: '#A34A28', crockery: '#2B9AA4'},
    {light: '#B5DDF2', dark: '#235674', crockery: '#E8603C'},
    {light: '#FFDF94', dark: '#A36A18', crockery: '#D2452F'},
    {light: '#D9C8F5', dark: '#513C86', crockery: '#E0577E'},
    {light: '#A9E0DC', dark: '#1A6062', crockery: '#E2574C'},
    {light: '#FFC4CE', dark: '#86344F', crockery: '#4A7FD8'},
    {light: '#C2CDF7', dark: '#37468C', crockery: '#F08A2C'},
] as const;

/** The halo and the sprinkles that are drawn over a ground. */
export const placeGlow = {light: 'rgba(255, 255, 255, 0.42)', dark: 'rgba(255, 255, 255, 0.16)'};
