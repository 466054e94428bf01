module.exports = {
  presets: [
    // zustand's middleware reads import.meta, which would leave the web page blank.
    ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
    "nativewind/babel",
  ],
};
