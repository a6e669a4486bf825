import { LIMITS, MINUTE_MS } from '@kerbside/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServerNow } from '@/api/server-clock';
import { loadNextPage } from '@/api/use-api-query';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/ui/EmptyState';
import { ListScreen } from '@/ui/ListScreen';
import { TextField } from '@/ui/TextField';

import { StudentCard } from './StudentCard';
import { useStudentSearch } from './use-student-search';

export function StudentsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { students, list } = useStudentSearch(searchText);
  const now = useServerNow(MINUTE_MS);
  const hasNoStudents = students?.length === 0 && searchText === '';

  function renderEmpty(): ReactNode {
    if (!students) return <QueryFallback query={list} />;
    if (hasNoStudents) {
      return (
        <EmptyState
          icon="people-outline"
          title="No students yet"
          message="A learner appears here once you accept their first request."
          action={{
            label: 'See requests',
            onPress: () => router.navigate('/instructor/dashboard'),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        title="No student by that name"
        message="Check the spelling, or try just a first name."
        action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <ListScreen
      title="Students"
      toolbar={
        !hasNoStudents && (
          <TextField
            label="Search students"
            hideLabel
            icon="search-outline"
            placeholder="Search by name"
            value={searchText}
            onChangeText={setSearchText}
            maxLength={LIMITS.nameLength}
            autoCorrect={false}
            clearButtonMode="always"
            returnKeyType="search"
          />
        )
      }
      data={students}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StudentCard student={item} now={now} />}
      onEndReached={() => loadNextPage(list)}
      onRefresh={list.refetch}
      listFooter={<NextPageFooter list={list} />}
      empty={renderEmpty()}
    />
  );
}
