import type { SearchCriteria } from '@/domain/history/search';

import type { SqliteConnection } from './connection';
import type { IndexRepo, SearchMatch } from './types';

type MatchRow = SearchMatch & { totalCount: number };

/** A day record shows the names of its medicines, so they are part of its text. */
const DAY_RECORD_TEXT = `searchText || ' ' || ifnull((
  SELECT group_concat(medicines.searchText, ' ')
  FROM json_each(medicineIds) AS medicineId JOIN medicines ON medicines.id = medicineId.value), '')`;

/** The terms are bound as ?3, ?4 and so on, after the limit and the offset. */
function buildSearchSql({ terms, isAbnormalOnly, isBloodOnly }: SearchCriteria): string {
  const containsTerms = (text: string) =>
    terms.map((_term, index) => `instr(${text}, ?${index + 3})`).join(' AND ') || 'true';
  const passesFilters = `${isAbnormalOnly ? 'isAbnormal' : 'true'} AND ${isBloodOnly ? 'blood' : 'true'}`;
  const isDayMatch = (table: string) => {
    if (terms.length === 0) {
      return 'false';
    }
    return isAbnormalOnly || isBloodOnly
      ? `EXISTS (SELECT 1 FROM entries WHERE dayKey = ${table}.dayKey AND ${passesFilters})`
      : 'true';
  };
  const isBleedingMatch = isBloodOnly && !isAbnormalOnly ? `instr(factors, '"bleeding"')` : 'false';

  return `
    SELECT recordName, key, count(*) OVER () AS totalCount FROM (
      SELECT 'entries' AS recordName, id AS key, dayKey, occurredAt FROM entries
      WHERE ${passesFilters} AND ${containsTerms('searchText')}
      UNION ALL
      SELECT 'checkins', dayKey, dayKey, '' FROM dietCheckins
      WHERE ${containsTerms('searchText')} AND ${isDayMatch('dietCheckins')}
      UNION ALL
      SELECT 'dayRecords', dayKey, dayKey, '' FROM dayRecords
      WHERE ${containsTerms(DAY_RECORD_TEXT)} AND (${isDayMatch('dayRecords')} OR ${isBleedingMatch})
    )
    ORDER BY dayKey DESC, occurredAt DESC, recordName, key LIMIT ?1 OFFSET ?2`;
}

export function createIndexRepo(connection: SqliteConnection): IndexRepo {
  return {
    async countDiaryDays() {
      // ORDER BY makes SQLite merge the three indexes instead of building a temporary one.
      const sql = `
        SELECT count(*) AS dayCount FROM (
          SELECT dayKey FROM entries UNION SELECT dayKey FROM dietCheckins
          UNION SELECT dayKey FROM dayRecords ORDER BY dayKey)`;
      const [row] = await connection.getAllAsync<{ dayCount: number }>(sql, []);
      return row?.dayCount ?? 0;
    },

    async searchRecords(criteria, { limit, offset }) {
      const rows = await connection.getAllAsync<MatchRow>(buildSearchSql(criteria), [
        limit,
        offset,
        ...criteria.terms,
      ]);
      return {
        matches: rows.map(({ recordName, key }) => ({ recordName, key })),
        totalCount: rows[0]?.totalCount ?? 0,
      };
    },
  };
}
