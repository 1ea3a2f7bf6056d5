import type { ReactElement } from 'react';

import { isLongName } from '@/utils/text';

import { Text, type TextProps } from './Text';

/** The name that a screen is about. A long one is set smaller, to leave room for the content. */
export function NameHeading(props: TextProps & { children: string }): ReactElement {
  return (
    <Text role="heading" variant={isLongName(props.children) ? 'title' : 'heading'} {...props} />
  );
}
