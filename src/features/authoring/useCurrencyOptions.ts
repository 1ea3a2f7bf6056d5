import type { Option } from '@/components';
import { useCurrencySettings } from '@/hooks/api/useOperatorFinance';

/** The currencies that have an exchange rate, which publishing needs, and `currentCode`. */
export function useCurrencyOptions(currentCode: string): Option<string>[] {
  const options = (useCurrencySettings().data ?? [])
    .filter(({ setting }) => setting)
    .map(({ code, name }) => ({ value: code, label: code, description: name }));
  return options.some(({ value }) => value === currentCode)
    ? options
    : [{ value: currentCode, label: currentCode }, ...options];
}
