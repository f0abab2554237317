import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  cell: {flex: 1, height: 46, alignItems: 'center', justifyContent: 'center'},
  label: {fontWeight: '500'},
});
