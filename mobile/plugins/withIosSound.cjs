const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** Adds a sound to the iOS app. A notification there cannot play an .mp3, and the expo-asset plugin skips a .wav. */
module.exports = (config, { sound }) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(platformProjectRoot, path.resolve(projectRoot, sound)),
      groupName: 'Resources',
      project: mod.modResults,
      isBuildFile: true,
    });
    return mod;
  });
