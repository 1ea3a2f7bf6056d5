module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@dev': './dev', '@test': './test' } }],
    [
      'transform-define',
      {
        'process.env.PATHLOOM_API_URL': process.env.PATHLOOM_API_URL ?? '',
        'process.env.PATHLOOM_INSTITUTION_CODE': process.env.PATHLOOM_INSTITUTION_CODE ?? '',
      },
    ],
    'react-native-worklets/plugin',
  ],
};
