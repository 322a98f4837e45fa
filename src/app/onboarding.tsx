export { FirstLaunchScreen as default } from '@/components/onboarding/FirstLaunchScreen';
