import { useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePacketFontsOptions } from '@/hooks/usePacketFontsOptions';
import { buildHeaderPreviewHtml } from '@/lib/pdf/buildHeaderPreviewHtml';
import { COLORS } from '@/lib/pdf/svg/printColors';
import type { BrandingFields } from '@/lib/settings/types';

import { Card } from '../ui/Card';
import { GroupTitle } from '../ui/ListGroup';
import { BufferedHtmlPreview } from './BufferedHtmlPreview';

const PREVIEW_DELAY_MS = 200;

interface HeaderPreviewProps {
  control: Control<BrandingFields>;
  logoDataUri: string | null;
}

export function HeaderPreview({ control, logoDataUri }: HeaderPreviewProps) {
  const { data: fontFaces } = useQuery(usePacketFontsOptions());
  const [companyName, licenseLine, contactLine] = useWatch({
    control,
    name: ['companyName', 'licenseLine', 'contactLine'],
  });
  const branding = { companyName, licenseLine, contactLine, logoDataUri };
  const latestHtml = fontFaces && buildHeaderPreviewHtml(branding, fontFaces);
  const html = useDebouncedValue(latestHtml, PREVIEW_DELAY_MS);

  return (
    <View>
      <GroupTitle>At the top of every PDF page</GroupTitle>
      <Card isPadded={false} style={styles.paper}>
        {html !== undefined && (
          <BufferedHtmlPreview html={html} accessibilityLabel="PDF header preview" />
        )}
      </Card>
    </View>
  );
}

// The height is fixed, so that the fields do not move as the header gains a line.
const styles = StyleSheet.create({ paper: { aspectRatio: 3.8, backgroundColor: COLORS.paper } });
