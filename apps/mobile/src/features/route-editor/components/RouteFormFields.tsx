import {
  ROUTE_TAGS,
  type RouteFields,
  type RoutePoint,
  type RouteTag,
  VISIBILITIES,
  type Visibility,
} from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, ChoiceChip, FormTextField, SegmentedControl } from '../../../shared/components';
import { ROUTE_TAG_ICONS, spacing, VISIBILITY_ICONS } from '../../../shared/design';
import { ROUTE_TAG_LABELS, VISIBILITY_LABELS } from '../../../shared/format';
import { EndpointDisclosure } from '../../routes';

const VISIBILITY_EXPLANATIONS: Record<Visibility, string> = {
  private: 'Only you can see this route. No share link works.',
  shared: 'You and anyone with your share link can see this route.',
  public: 'Everyone can find this route on the map and in search.',
};

interface RouteFormFieldsProps {
  control: Control<RouteFields>;
  geometry: readonly RoutePoint[];
}

export function RouteFormFields({ control, geometry }: RouteFormFieldsProps): ReactNode {
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });

  function toggleTag(tag: RouteTag): void {
    const otherTags = tagsField.value.filter((selectedTag) => selectedTag !== tag);
    tagsField.onChange(tagsField.value.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name your route"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What is worth knowing? (optional)"
        multiline
      />
      <View>
        <AppText variant="label">Tags</AppText>
        <View style={styles.chips}>
          {ROUTE_TAGS.map((tag) => (
            <ChoiceChip
              key={tag}
              label={ROUTE_TAG_LABELS[tag]}
              icon={ROUTE_TAG_ICONS[tag]}
              isSelected={tagsField.value.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </View>
      </View>
      <View style={styles.group}>
        <AppText variant="label">Who can see it</AppText>
        <SegmentedControl
          accessibilityLabel="Visibility"
          values={VISIBILITIES}
          labels={VISIBILITY_LABELS}
          icons={VISIBILITY_ICONS}
          selectedValue={visibilityField.value}
          onSelect={visibilityField.onChange}
        />
        <AppText color="textMuted">{VISIBILITY_EXPLANATIONS[visibilityField.value]}</AppText>
        {visibilityField.value !== 'private' && <EndpointDisclosure geometry={geometry} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
