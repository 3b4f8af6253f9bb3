import {
  CodeGenerator,
  withAppBuildGradle,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Expo gives this object no types.
interface XcodeProject {
  addBuildProperty: (name: string, value: string, configuration: string) => void;
}

/** Has both native builds minify the bundle, and keep Hermes's debug tables out of it. */
export const withSmallBundle: ConfigPlugin = (config) => {
  const withIos = withXcodeProject(config, (project) => {
    const xcode = project.modResults as XcodeProject;
    xcode.addBuildProperty('EXTRA_PACKAGER_ARGS', '"--minify true"', 'Release');
    // The tables go into a source map if one is asked for. Android always asks.
    xcode.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return project;
  });
  return withAppBuildGradle(withIos, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      anchor: /^react \{$/,
      offset: 1,
      newSrc: '    extraPackagerArgs = ["--minify", "true"]',
      tag: 'small-bundle',
      comment: '//',
    }).contents;
    return project;
  });
};
