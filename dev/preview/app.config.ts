import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Multi Tool AI preview',
  slug: 'multi-tool-ai-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  extra: { backendPort: process.env.PORT || '3000' },
} satisfies ExpoConfig;
