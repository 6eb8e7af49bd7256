import type { ComponentProps, ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

/** The card is a picture for other people, so it ignores this phone's text size. */
export function CardText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}
