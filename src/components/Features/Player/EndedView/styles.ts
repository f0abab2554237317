import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
  footer: {minWidth: '40%', justifyContent: 'center'},
});
