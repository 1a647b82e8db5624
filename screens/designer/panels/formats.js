// How sliders show their values.

export const percent = (share) => `${Math.round(share * 100)}%`;

export const pixels = (length) => `${Math.round(length)} px`;
