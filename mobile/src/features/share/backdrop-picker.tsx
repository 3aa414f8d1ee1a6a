import { isEqual } from 'es-toolkit/predicate';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_BACKGROUNDS, CardBackground } from '../../ui/art/card-background.tsx';
import { Button } from '../../ui/button.tsx';
import { Strip } from '../../ui/strip.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { Tick } from '../../ui/tick.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { BackdropPhoto } from './backdrop-photo.tsx';
import type { Backdrop } from './card-frame.tsx';
import { usePhotoBackgrounds } from './use-photo-backgrounds.ts';

const THUMBNAIL = { width: 56, height: 70 };

export function BackdropPicker({
  chosen,
  onChoose,
}: {
  chosen: Backdrop;
  onChoose: (backdrop: Backdrop) => void;
}): ReactNode {
  const colors = useColors();
  const { isAllowed, backgrounds, add, isAdding, remove } = usePhotoBackgrounds(onChoose);
  const chosenPhoto = backgrounds.find(({ photoKey }) => isEqual(chosen, { photoKey }));
  const AddGlyph = isAllowed ? ImageIcon : LockIcon;

  const choiceOf = (backdrop: Backdrop): Pick<TileProps, 'selected' | 'onPress'> => ({
    selected: isEqual(backdrop, chosen),
    onPress: () => onChoose(backdrop),
  });

  return (
    <>
      <Strip>
        {CARD_BACKGROUNDS.map(({ key, label }) => (
          <Tile key={key} label={label} {...choiceOf({ preset: key })}>
            <CardBackground background={key} {...THUMBNAIL} />
          </Tile>
        ))}
        <Tile label="Your photo" onPress={add}>
          {isAdding ? <ActivityIndicator color={colors.primary} /> : <AddGlyph size={24} color={colors.primary} />}
        </Tile>
        {backgrounds.map(({ id, photoKey }, index) => (
          <Tile key={id} label={`Photo ${index + 1}`} {...choiceOf({ photoKey })}>
            <BackdropPhoto photoKey={photoKey} size={THUMBNAIL} />
          </Tile>
        ))}
      </Strip>
      {chosenPhoto && <Button kind="danger" label="Remove this photo" onPress={() => remove(chosenPhoto.id)} />}
    </>
  );
}

type TileProps = { label: string; selected?: boolean; onPress: () => void; children: ReactNode };

function Tile({ label, selected, onPress, children }: TileProps): ReactNode {
  const colors = useColors();
  const frame = { backgroundColor: colors.sunken, borderColor: selected ? colors.primary : colors.sunken };

  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <View style={[styles.thumbnail, frame]}>{children}</View>
        {selected && <Tick />}
      </View>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs, padding: 2 },
  thumbnail: {
    ...THUMBNAIL,
    boxSizing: 'content-box',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: SPACE.md,
  },
});
