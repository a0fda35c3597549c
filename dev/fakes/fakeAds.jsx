import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';

export function createFakeAdService() {
  return {
    showResultsAd: async () => (
      <Card tone="warm">
        <AppText variant="caption" isCentered>
          Placeholder ad
        </AppText>
      </Card>
    ),
  };
}
