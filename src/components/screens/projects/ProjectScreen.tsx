import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Run } from '../../../core/model/records';
import { loadProject } from '../../../core/store/actions/projects';
import { addRun, openRun } from '../../../core/store/actions/runs';
import { summariseRuns } from '../../../core/store/actions/summaries';
import { selectProject } from '../../../core/store/selectors';
import { Button, IconButton } from '../../ui/Button';
import { List } from '../../ui/List';
import { Busy, Message } from '../../ui/Message';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { useAppDispatch, useAppSelector, useAttempt } from '../shared/hooks';
import { Footer, Header, Screen } from '../shared/Screen';
import { RunActions } from './RunActions';
import { ProjectTotal, RunRow } from './RunRow';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const project = useAppSelector(state => selectProject(state, id));
  const runs = useAppSelector(state => state.library.runs[id]);
  const { attempt, failure } = useAttempt();
  const [menuFor, setMenuFor] = useState<Run | null>(null);

  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      void attempt('read this project', () => dispatch(runs ? summariseRuns(id, () => wanted) : loadProject(id)));
      return () => void (wanted = false);
    }, [attempt, dispatch, id, runs]),
  );

  const open = useCallback(
    (run: Run, screen?: 'Editor') =>
      attempt('open the run', async () => {
        const calculable = await dispatch(openRun(run));
        navigation.navigate(screen ?? (calculable ? 'Result' : 'Editor'));
      }),
    [attempt, dispatch, navigation],
  );
  const add = () => dispatch(addRun(id)) && navigation.navigate('Editor');

  return (
    <Screen
      failure={failure}
      header={
        <Header title={project?.name ?? ''} subtitle={project?.reference}>
          <IconButton icon="edit" label="Edit project" onPress={() => navigation.navigate('ProjectForm', { id })} />
        </Header>
      }
      footer={
        <Footer>
          <Button label="Add run" icon="add" kind="primary" disabled={!runs} onPress={add} style={box.grow} />
        </Footer>
      }
    >
      {!runs && !failure && <Busy text="Opening" />}
      {runs && (
        <List
          data={runs}
          keyExtractor={run => run.id}
          renderItem={({ item }) => <RunRow run={item} onOpen={open} onMenu={setMenuFor} />}
          ListHeaderComponent={
            <>
              {project?.notes ? <Note style={box.padded}>{project.notes}</Note> : null}
              {runs.length > 0 && <ProjectTotal runs={runs} />}
            </>
          }
          ListEmptyComponent={
            <Message
              title="Add a foundation run"
              text="A run is one length of trench: a wall, or the whole way round a house."
            />
          }
        />
      )}
      {menuFor && (
        <RunActions
          run={menuFor}
          attempt={attempt}
          onEdit={() => open(menuFor, 'Editor')}
          onClose={() => setMenuFor(null)}
        />
      )}
    </Screen>
  );
}
