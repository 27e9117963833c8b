import { ModalSheet } from './ModalSheet';
import { OptionList, type OptionListProps } from './OptionList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface PickerSheetProps<Value extends string> extends Omit<
  OptionListProps<Value>,
  'isSearchable'
> {
  isVisible: boolean;
  onClose: () => void;
}

/** A virtualised single-choice list that closes on selection. */
export function PickerSheet<Value extends string>({
  isVisible,
  onClose,
  onSelect,
  options,
  ...listProps
}: PickerSheetProps<Value>) {
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  return (
    <ModalSheet
      title={listProps.title}
      isVisible={isVisible}
      onClose={onClose}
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
