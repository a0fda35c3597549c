import releaseConfig from '../app.config.js';

// Expo resolves paths against this directory.
export default { ...releaseConfig, icon: '../assets/icon.png' };
