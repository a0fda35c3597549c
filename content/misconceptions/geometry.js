export const geometryMisconceptions = [
  {
    id: 'line-ray-segment-swap',
    chapterId: 'lines-rays-angles',
    title: 'Mixes up lines, rays, and segments',
    description:
      'Overlooks or misreads the endpoints and arrows of a straight figure. For example, calls a figure with one endpoint and one arrow a line, or names a ray from the wrong end.',
    remediationActivity:
      'Play a quick arm game: a fist is an endpoint, and a pointing finger goes on forever. Call out “segment,” “ray,” or “line,” and have the child stretch out both arms with two fists, one fist, or none. Draw each one, then shine a flashlight and ask where its ray starts.',
    studentFeedback:
      'It looks like the endpoints and arrows need another look. A segment has two endpoints, and a line has none. A ray has one, and its name starts there.',
  },
  {
    id: 'angle-size-by-ray-length',
    chapterId: 'degree-measure',
    title: 'Judges an angle by the length of its sides',
    description:
      'Thinks that an angle drawn larger has a greater measure. For example, picks a 30° angle with long rays as wider than a 70° angle with short rays.',
    remediationActivity:
      'Make a narrow angle with two long spoons and a wide angle with two toothpicks. Ask the child which one opens more, then move the toothpick angle onto the spoons’ corner to check. Have the child make the two angles match, and ask whether the lengths mattered.',
    studentFeedback:
      'It looks like you went by how big the angle is drawn. An angle measures the turn between its rays. Longer rays do not change that turn.',
  },
  {
    id: 'acute-obtuse-swap',
    chapterId: 'lines-rays-angles',
    title: 'Mixes up acute and obtuse',
    description:
      'Exchanges the names for angles that are narrower and wider than a right angle. For example, calls a wide 125° angle acute instead of obtuse.',
    remediationActivity:
      'Stand a book on a table and open its cover to different angles. Have the child test each opening with the corner of an envelope, and say “acute” if it is narrower or “obtuse” if it is wider. Then call out a name and have the child make that angle.',
    studentFeedback:
      'It looks like acute and obtuse traded places. An acute angle is narrower than a square corner. An obtuse angle is wider than a square corner, but not as wide as a straight line.',
  },
  {
    id: 'protractor-opposite-scale',
    chapterId: 'protractor-measurement',
    title: 'Reads the wrong protractor scale',
    description:
      'Reads the row of numbers that does not start at 0 on a ray of the angle. For example, reads a 50° angle as 130°.',
    remediationActivity:
      'Cut a paper plate in half. Mark 0, 45, 90, 135, and 180 along its curve in one color, and in the opposite direction in another color. Make angles on it with two pencils. Have the child find the 0 under one pencil and follow that color to the other pencil. Switch sides often.',
    studentFeedback:
      'It looks like you read the other scale on the protractor. Find the 0 that sits on one ray. Count up from that 0 to the other ray.',
  },
  {
    id: 'benchmark-angle-substituted',
    chapterId: 'angle-rotation',
    title: 'Mixes up 90°, 180°, and 360°',
    description:
      'Uses the wrong number of degrees for a right angle, a straight angle, or a full turn. For example, subtracts 65° from 90° instead of 180° to find the rest of a straight angle.',
    remediationActivity:
      'Have the child face a door and make four quarter turns, calling out 90, 180, 270, and 360. Then tear the four corners off a sheet of paper and label each 90°. Fit two together to make a straight line, and all four to make a full turn, adding as you go.',
    studentFeedback:
      'It looks like the degrees in a special angle got mixed up. A right angle is 90°, a straight angle is 180°, and a full turn is 360°.',
  },
  {
    id: 'parallel-perpendicular-swap',
    chapterId: 'parallel-perpendicular-lines',
    title: 'Mixes up parallel and perpendicular',
    description:
      'Exchanges the two words. For example, calls two lines that meet at a square corner parallel instead of perpendicular.',
    remediationActivity:
      'Write “parallel” and point out that the two tall letters in its middle run side by side. Call out “parallel” or “perpendicular,” and have the child show it with two pencils. Then find three pairs of each kind on a door, a window, or a cereal box.',
    studentFeedback:
      'It looks like parallel and perpendicular traded places. Parallel lines stay the same distance apart and never meet. Perpendicular lines meet at a square corner.',
  },
  {
    id: 'line-relation-by-visible-intersection',
    chapterId: 'parallel-perpendicular-lines',
    title: 'Judges lines only by whether they touch',
    description:
      'Calls any lines that do not touch on the page parallel, and any lines that cross perpendicular. For example, calls two lines parallel although they lean toward each other and would meet if extended.',
    remediationActivity:
      'Lay down two pencils that lean slightly toward each other. Have the child extend each with dry spaghetti or string to see whether they meet, then adjust them so that they never would. Next cross the pencils, and use an envelope’s corner to test for a right angle.',
    studentFeedback:
      'It looks like you checked only whether the lines touch. Lines keep going, so they may meet farther on. Lines that cross are perpendicular only if they make a square corner.',
  },
  {
    id: 'orientation-dependent-classification',
    chapterId: 'triangle-classification',
    title: 'Recognizes shapes only when upright',
    description:
      'Misses a shape, a right angle, or a line of symmetry when it is tilted. For example, says that a square standing on one corner is no longer a square, or finds only 2 of its 4 lines of symmetry.',
    remediationActivity:
      'Cut a corner off a cereal box panel to make a right triangle. Spin it on the table, and have the child find the right angle each time and test it with an envelope’s corner. Then spin a paper square and fold it corner to corner. Ask whether turning changed any side, angle, or fold.',
    studentFeedback:
      'It looks like a tilt made this one tricky. Turning a figure does not change its sides, angles, or lines of symmetry. Try turning the picture and looking again.',
  },
  {
    id: 'shape-classes-exclusive',
    chapterId: 'quadrilateral-classification',
    title: 'Gives each shape only one name',
    description:
      'Thinks that a shape with a special name cannot also belong to another group. For example, leaves squares out when counting rectangles, although a square has four right angles too.',
    remediationActivity:
      'Make a large loop of string labeled “Rectangles: 4 sides, 4 right angles.” Have the child test an envelope, a playing card, and a square sticky note, and put in each one that passes. Add a small loop inside for “4 equal sides too.” Ask how many loops the square is in.',
    studentFeedback:
      'It looks like you gave a shape only one name. A shape can belong to more than one group. Check its sides and angles against the rule for each name.',
  },
  {
    id: 'area-bisector-as-symmetry',
    chapterId: 'line-symmetry',
    title: 'Mistakes equal halves for symmetry',
    description:
      'Accepts any line that cuts a shape into two parts of the same size, even if they do not match when folded. For example, counts the diagonals of a long rectangle and finds 4 lines of symmetry instead of 2.',
    remediationActivity:
      'Have the child fold a sheet of printer paper top to bottom, side to side, and along a line between opposite corners, predicting each time whether the edges will match. Trace only the folds that match. Ask why the slanted fold fails even though its two parts are the same size.',
    studentFeedback:
      'It looks like you looked for two parts of the same size. A line of symmetry needs more than that. When you fold on it, the parts must match exactly.',
  },
];
