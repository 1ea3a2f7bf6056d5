export const APP_LINK_PREFIX = 'pathloom://';
