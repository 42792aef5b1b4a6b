import {
  envelopeStyles,
  stationeryStyles,
  type EnvelopeId,
  type StationeryId,
} from '@penpal/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { Envelope } from './envelope';
import { StyleOption } from './style-option';
import { StationeryPreview, StationeryThumbnail } from './style-previews';
import { useMeasuredSize } from './use-measured-size';

interface StyleChoice {
  stationeryId: StationeryId;
  envelopeId: EnvelopeId;
}

interface StylePickerSheetProps {
  kind: 'stationery' | 'envelope';
  draft: StyleChoice & { body: string };
  addressee: string;
  senderCountry: string | null;
  isPremium: boolean;
  onChange: (choice: Partial<StyleChoice>) => void;
  onLockedStylePress: () => void;
  onClose: () => void;
}

interface PickerProps<Id> extends Pick<
  StylePickerSheetProps,
  'isPremium' | 'onLockedStylePress' | 'onClose'
> {
  title: string;
  options: readonly { id: Id; name: string; isPremium: boolean }[];
  selectedId: Id;
  minOptionWidth: number;
  onSelect: (id: Id) => void;
  renderPreview: (width: number) => ReactNode;
  renderThumbnail: (id: Id, width: number) => ReactNode;
}

const maxPreviewWidth = 320;
/** Used until the first layout, so that the sheet opens at about its final height. */
const estimatedContentWidth = 350;

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  options: { alignItems: 'flex-start' },
});

function Picker<Id extends string>(props: PickerProps<Id>) {
  const [contentSize, handleLayout] = useMeasuredSize();
  const contentWidth = contentSize?.width ?? estimatedContentWidth;
  const minColumnWidth = props.minOptionWidth * useWindowDimensions().fontScale + space.md;
  const columnCount = Math.max(2, Math.floor((contentWidth + space.md) / minColumnWidth));
  const optionWidth = Math.floor(
    (contentWidth + space.md) / Math.min(columnCount, props.options.length / 2) - space.md,
  );
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Column gap="xl" onLayout={handleLayout}>
        <View style={styles.preview}>
          {props.renderPreview(Math.min(contentWidth, maxPreviewWidth))}
        </View>
        <Row role="radiogroup" aria-label={props.title} isWrapping style={styles.options}>
          {props.options.map(({ id, name, isPremium }) => {
            const isLocked = isPremium && !props.isPremium;
            return (
              <StyleOption
                key={id}
                name={name}
                width={optionWidth}
                isSelected={id === props.selectedId}
                isLocked={isLocked}
                onPress={isLocked ? props.onLockedStylePress : () => props.onSelect(id)}
              >
                {props.renderThumbnail(id, optionWidth)}
              </StyleOption>
            );
          })}
        </Row>
      </Column>
    </Sheet>
  );
}

export function StylePickerSheet({
  kind,
  draft,
  addressee,
  senderCountry,
  onChange,
  ...pickerProps
}: StylePickerSheetProps) {
  const [today] = useState(() => new Date().toISOString());
  if (kind === 'stationery') {
    const text = draft.body.trim() || `Dear ${addressee},`;
    return (
      <Picker
        {...pickerProps}
        title="Stationery"
        options={stationeryStyles}
        selectedId={draft.stationeryId}
        minOptionWidth={72}
        onSelect={(stationeryId) => onChange({ stationeryId })}
        renderPreview={(width) => (
          <StationeryPreview stationeryId={draft.stationeryId} width={width} text={text} />
        )}
        renderThumbnail={(id, width) => <StationeryThumbnail stationeryId={id} width={width} />}
      />
    );
  }
  return (
    <Picker
      {...pickerProps}
      title="Envelope"
      options={envelopeStyles}
      selectedId={draft.envelopeId}
      minOptionWidth={84}
      onSelect={(envelopeId) => onChange({ envelopeId })}
      renderPreview={(width) => (
        <Envelope
          envelopeId={draft.envelopeId}
          width={width}
          addressee={addressee}
          postmark={{ country: senderCountry, sentAt: today }}
        />
      )}
      renderThumbnail={(id, width) => <Envelope envelopeId={id} width={width} />}
    />
  );
}
