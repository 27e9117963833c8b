import type { Mapping, MappingEdits, Preview } from '../../model/mapping';

export interface MappingEditorProps {
  mapping: Mapping;
  preview: Preview;
  onChange: (edits: MappingEdits) => void;
}
