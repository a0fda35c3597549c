import { registerRootComponent } from 'expo';
import App from '@/App';
import { createEmptyAdService } from '@/services/ads';
import { createUnreachableBillingService } from '@/services/billing';
import { createDeviceServices } from '@/services/deviceServices';
import { createFeedbackService } from '@/services/feedbackApi';

const services = {
  ...createDeviceServices(),
  ads: createEmptyAdService(),
  billing: createUnreachableBillingService(),
  feedback: createFeedbackService(process.env.EXPO_PUBLIC_FEEDBACK_URL),
};

function ReleaseRoot() {
  return <App services={services} />;
}

registerRootComponent(ReleaseRoot);
