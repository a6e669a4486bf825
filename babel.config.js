// Metro applies this preset by default. jest-expo's iOS and Android presets need it declared.
module.exports = { presets: ['babel-preset-expo'] };
