import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 0, height: 0},
});
