export const CAMPAIGNS_LINK = { to: '/campaigns', label: 'All campaigns' };
