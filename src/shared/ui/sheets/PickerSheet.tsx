import { ModalSheet } from './ModalSheet';
import { OptionList, type OptionListProps } from './OptionList';
import type { SheetProps } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface PickerSheetProps<Value extends string>
  extends OptionListProps<Value>, Pick<SheetProps, 'footer' | 'onClose'> {
  isVisible: boolean;
}

/** A virtualised single-choice list that closes on selection. */
export function PickerSheet<Value extends string>({
  isVisible,
  onClose,
  onSelect,
  footer,
  options,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  ...listProps
}: PickerSheetProps<Value>) {
  return (
    <ModalSheet
      title={listProps.title}
      isVisible={isVisible}
      onClose={onClose}
      footer={footer}
      layout={isSearchable ? 'fullHeightList' : 'list'}
    >
      <OptionList
        {...listProps}
        options={options}
        isSearchable={isSearchable}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </ModalSheet>
  );
}
