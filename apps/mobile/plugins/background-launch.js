// Expo starts React Native when a scene connects, and iOS may connect none when it relaunches the app
// for a location. This starts JavaScript without a screen; a scene that connects later reuses it.
const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = "super.application(application, didFinishLaunchingWithOptions: launchOptions)";

// With scenes, every launch looks like a background one at this point. The wait lets a scene connect
// first if one is coming, since only it knows a link that opened the app. The dev menu's own
// default is nil in a release build, which Swift would trap on.
const START_WITHOUT_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration()
      )
    }
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_WITHOUT_SCENE)) return mod;
    if (!contents.includes("let factory = ") || !contents.includes(`    return ${LAUNCH}`)) {
      throw new Error(
        "AppDelegate.swift has changed shape. Update plugins/background-launch.js to match it.",
      );
    }
    mod.modResults.contents = contents.replace(`    return ${LAUNCH}`, (line) => START_WITHOUT_SCENE + line);
    return mod;
  });
