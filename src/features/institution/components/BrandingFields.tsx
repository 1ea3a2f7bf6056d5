import type { ReactElement } from 'react';

import { Banner, EqualRow } from '@/components';
import { ImagePickerCard } from '@/components/images/ImagePickerCard';

import { BrandPreview } from './BrandPreview';
import { ColorField } from './ColorField';
import { ColorSwatches } from './ColorSwatches';
import type { BrandingDraft } from '../useBrandingDraft';

const LOGO_LIMITS = { maxDimension: 512, maxMegabytes: 1 };

/** Render inside a BrandThemeProvider that has the colors of `draft`. */
export function BrandingFields({
  name,
  draft,
}: {
  name: string;
  draft: BrandingDraft;
}): ReactElement {
  return (
    <>
      <BrandPreview name={name} logoUri={draft.logoUri} />
      <ImagePickerCard
        title="Logo"
        limits={LOGO_LIMITS}
        imageUri={draft.logoUri}
        onChange={draft.setLogo}
      />
      <EqualRow>
        <ColorField label="Primary color" name="primaryColor" draft={draft} />
        <ColorField label="Secondary color" name="secondaryColor" draft={draft} />
      </EqualRow>
      <ColorSwatches value={draft.colors} onChange={draft.selectColors} />
      <Banner tone="success" message="Text stays easy to read in light and dark mode." />
    </>
  );
}
