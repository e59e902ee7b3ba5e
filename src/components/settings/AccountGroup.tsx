import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useShopView } from '@/hooks/useShop';

import { LocationSheet } from './LocationSheet';

export function AccountGroup() {
  const { t } = useTranslation();
  const { shopName, email, canton, defaultLocation } = useShopView((view) => view.seller);
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Group>
        <Row
          title={shopName}
          subtitle={`${email}\n${t('settings.canton', { canton })}`}
          left={<Avatar name={shopName} />}
        />
        <Row
          title={t('settings.location.title')}
          subtitle={defaultLocation || t('settings.location.none')}
          left={<IconTile icon={MapPin} />}
          onPress={() => setEditing(true)}
        />
      </Group>
      <LocationSheet open={editing} onClose={() => setEditing(false)} />
    </>
  );
}
