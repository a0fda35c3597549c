import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import { hasEntitlement } from '@/domain/entitlements';
import { usePurchaseStore } from '@/hooks/useAppContext';
import { colors } from '@/theme/tokens';

export default function ProductCard({ productId, icon, title, description }) {
  const { products, entitlements, isBusy, buyProduct } = usePurchaseStore((state) => state);
  const isOwned = hasEntitlement(entitlements, productId);
  const price = products.find((product) => product.id === productId)?.price;
  const buyLabel = price ? `Buy for ${price}` : 'Buy';

  return (
    <Card tone={isOwned ? 'success' : undefined}>
      <Row>
        <Icon
          name={isOwned ? 'check-circle' : icon}
          size={28}
          color={isOwned ? colors.success : colors.primary}
        />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Row>
      <AppText>{description}</AppText>
      {isOwned ? (
        <AppText variant="label" color={colors.success}>
          You own this
        </AppText>
      ) : (
        <Button
          label={buyLabel}
          aria-label={`${title}: ${buyLabel}`}
          disabled={isBusy}
          onPress={() => buyProduct(productId)}
        />
      )}
    </Card>
  );
}
