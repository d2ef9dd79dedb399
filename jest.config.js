// Screens are tested in a real browser (e2e), so Jest runs in plain Node.
module.exports = {
  roots: ['<rootDir>/src', '<rootDir>/cli'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // These ship as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!@exodus|d3-array|internmap)'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
};
