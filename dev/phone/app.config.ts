import { nativeConfig } from '../../mobile/native/native-config.ts';
import { ProjectSettings, readBuildSettings } from '../../mobile/release-settings.ts';

const settings = readBuildSettings(ProjectSettings);

export default nativeConfig(settings, {
  name: 'Multi Tool Dev',
  // Its own id lets it sit on a phone beside the released app.
  appId: `${settings.APP_ID ?? 'org.example.multitool'}.dev`,
  assets: '../../mobile/assets',
  allowsLocalHttp: true,
  extra: { backendPort: process.env.PORT || '3000' },
});
