import { useDebounce } from 'use-debounce';

const TYPING_DEBOUNCE_MS = 300;

/** One Latin letter says too little, while one Chinese character can be a whole name. */
function isSearchable(searchText: string): boolean {
  return !/^[ -~]?$/.test(searchText.trim());
}

/** `searchText` once the user pauses typing, or an empty string while it is not searchable. */
export function useSettledSearchText(searchText: string): string {
  const [settledText] = useDebounce(searchText.trim(), TYPING_DEBOUNCE_MS);
  return isSearchable(searchText) && isSearchable(settledText) ? settledText : '';
}
