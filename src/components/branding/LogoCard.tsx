import { Image, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { type LogoFailure, useLogoEditor } from '@/hooks/useLogoEditor';
import type { StoredBranding } from '@/lib/pdf/readPacketBranding';
import { COLORS } from '@/lib/pdf/svg/printColors';
import { BLOCK_GAP, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const FAILURE_MESSAGES: Record<LogoFailure, string> = {
  denied: 'Evenrail is not allowed to see your photos. Allow it in Settings to choose a logo.',
  unreadable: 'That picture could not be read. Choose another, such as a PNG or a JPEG.',
};

const BUTTON_MIN_WIDTHS = [92, 92];

interface LogoCardProps {
  branding: StoredBranding;
  onOpenSystemSettings: () => void;
}

export function LogoCard({ branding, onOpenSystemSettings }: LogoCardProps) {
  const styles = useStyles();
  const { failure, isPicking, pickLogo, confirmRemoval } = useLogoEditor();
  const { logoDataUri, isLogoMissing } = branding;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.tile, logoDataUri !== null && styles.paper]}>
          {logoDataUri === null ? (
            <Icon name="image-outline" size={26} color="mutedText" />
          ) : (
            <Image
              accessible
              aria-label="Your logo"
              source={{ uri: logoDataUri }}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">Logo</Text>
          <Text variant="detail" color="mutedText">
            A clear or white background prints best.
          </Text>
        </View>
      </View>
      {isLogoMissing && (
        <Notice tone="warning">
          Your logo is no longer on this phone. PDFs are made without it until you add it again.
        </Notice>
      )}
      {failure !== null && <Notice tone="error">{FAILURE_MESSAGES[failure]}</Notice>}
      {failure === 'denied' && (
        <Button label="Open Settings" variant="secondary" onPress={onOpenSystemSettings} />
      )}
      <FieldRow minWidths={BUTTON_MIN_WIDTHS}>
        <Button
          label={logoDataUri === null ? 'Add logo' : 'Replace'}
          accessibilityLabel={logoDataUri === null ? 'Add logo' : 'Replace logo'}
          variant="secondary"
          isBusy={isPicking}
          onPress={pickLogo}
        />
        {(logoDataUri !== null || isLogoMissing) && (
          <Button
            label="Remove"
            accessibilityLabel="Remove logo"
            variant="secondary"
            isDisabled={isPicking}
            onPress={confirmRemoval}
          />
        )}
      </FieldRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  card: { gap: BLOCK_GAP, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: 72,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.tile,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  paper: { backgroundColor: COLORS.paper },
  logo: { width: '100%', height: '100%' },
  text: { flex: 1 },
}));
