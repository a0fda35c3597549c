import { registerRootComponent } from 'expo';
import App from '@/App';
import { createEmptyAdService } from '@/services/ads';
import { createUnreachableBillingService } from '@/services/billing';
import { createDeviceServices } from '@/services/deviceServices';
import { createFeedbackService } from '@/services/feedbackApi';

// Release builds block cleartext, so an `http` address is reported like a missing one.
const feedbackUrl = process.env.EXPO_PUBLIC_FEEDBACK_URL;

const services = {
  ...createDeviceServices(),
  ads: createEmptyAdService(),
  billing: createUnreachableBillingService(),
  feedback: createFeedbackService(feedbackUrl?.startsWith('https://') ? feedbackUrl : undefined),
};

function ReleaseRoot() {
  return <App services={services} />;
}

registerRootComponent(ReleaseRoot);
