import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Photo } from '../../../ui/photo.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

export const THUMBNAIL = { width: 64, height: 84 };

type Props = { photoKey: string; onChange: (photoKey: null) => void };

/** A tap shows the page large, to check the text against it. */
export const PageThumbnail = memo(function PageThumbnail({ photoKey, onChange }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable label="View the page’s photo" onPress={() => setIsOpen(true)}>
        <Photo photoKey={photoKey} {...THUMBNAIL} />
      </Touchable>
      {isOpen && (
        <Sheet
          title="The page"
          onClose={() => setIsOpen(false)}
          footer={<Button kind="danger" label="Remove photo" icon={TrashIcon} onPress={() => onChange(null)} />}
        >
          <Column centered>
            <Photo photoKey={photoKey} width={width - 2 * SPACE.gutter} height={height * 0.65} />
          </Column>
        </Sheet>
      )}
    </>
  );
});
