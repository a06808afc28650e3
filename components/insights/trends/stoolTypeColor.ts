import type { ColorToken } from '@/constants/colors';
import type { BristolType } from '@/domain/entry';
import { isNormalType } from '@/domain/insights/stoolTypes';

export function getStoolTypeColor(bristol: BristolType): ColorToken {
  return isNormalType(bristol) ? 'normal' : 'abnormalMark';
}
