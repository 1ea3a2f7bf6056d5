import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { PLATFORM_BRANDING, useBranding } from '@/hooks/useBranding';
import { useIsOnline } from '@/hooks/useConnection';
import { useLogoUri } from '@/hooks/useLogoUri';
import { useTheme } from '@/hooks/useTheme';
import { BLACK, isReadable, shiftColor, WHITE } from '@/theme/colors';

import { PlatformMark } from './PlatformMark';
import { layout } from '../layout/styles';

interface LogoProps {
  size?: number;
  /** Replaces the current brand's image, as for a preview. Null shows the default logo. */
  imageUri?: string | null;
}

export function Logo({ size = 40, imageUri }: LogoProps): ReactElement {
  const branding = useBranding();
  const logoUri = useLogoUri(branding.logoUrl);
  const markColor = shiftColor(useTheme().colors.primary, BLACK, color => isReadable(color, WHITE));
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = imageUri === undefined ? logoUri : imageUri;
  const isOnline = useIsOnline();

  // A tab's header stays mounted, so an image that failed offline is retried on reconnection.
  useEffect(() => {
    if (isOnline) {
      setFailedUri(null);
    }
  }, [isOnline]);

  function renderContent(): ReactElement {
    if (uri && uri !== failedUri) {
      return (
        <Image
          accessible
          role="img"
          aria-label={`${branding.name} logo`}
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={{ width: size * 0.8, height: size * 0.8 }}
        />
      );
    }
    if (branding === PLATFORM_BRANDING && imageUri === undefined) {
      return <PlatformMark size={size * 0.7} color={markColor} />;
    }
    return <MaterialDesignIcons aria-hidden name="school" size={size * 0.62} color={markColor} />;
  }

  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: WHITE },
      ]}
    >
      {renderContent()}
    </View>
  );
}
