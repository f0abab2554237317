import {useMemo, useState} from 'react';
import type {TabParamList} from '../../constants/routes';
import {filterSessions, type LibraryFilter} from '../../domain/libraryFilter';
import type {Category} from '../../domain/session';
import {useAppSelector} from '../../redux/hooks';
import {selectSessions} from '../../redux/selectors/catalogue';

function createFilter(category: Category = 'hardday'): LibraryFilter {
  return {category, durationRange: 'any', focusTag: 'any'};
}

export function useLibrary(params: TabParamList['Library']) {
  const allSessions = useAppSelector(selectSessions);
  const [filter, setFilter] = useState(createFilter(params?.category));

  // Each navigation with a category brings a new params object, and resets the filter.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilter(createFilter(params.category));
  }

  return {
    filter,
    setFilter,
    clearFilters: () => setFilter(createFilter(filter.category)),
    sessions: useMemo(
      () => filterSessions(allSessions, filter),
      [allSessions, filter],
    ),
    isCategoryEmpty: !allSessions.some(
      session => session.category === filter.category,
    ),
  };
}
