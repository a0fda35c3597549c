import { registerRootComponent } from 'expo';
import App from '@/App';
import { createEmptyAdService } from '@/services/ads';
import { createUnreachableBillingService } from '@/services/billing';
import { createDeviceServices } from '@/services/deviceServices';

const services = {
  ...createDeviceServices(),
  ads: createEmptyAdService(),
  billing: createUnreachableBillingService(),
};

function ReleaseRoot() {
  return <App services={services} />;
}

registerRootComponent(ReleaseRoot);
