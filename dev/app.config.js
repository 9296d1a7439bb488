const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

// Native builds come from the root project, so this one needs no config plugins.
module.exports = {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
    experiments: { reactCompiler: true },
};
