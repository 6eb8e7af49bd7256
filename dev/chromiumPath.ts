import which from 'which';

export const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
