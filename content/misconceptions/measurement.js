export const measurementMisconceptions = [
  {
    id: 'area-perimeter-swap',
    chapterId: 'rectangle-area',
    title: 'Mixes up area and perimeter',
    description:
      'Finds the distance around a shape when the space inside is asked for, or the reverse. For example, gives 22 as the area of a 7 by 4 rectangle instead of 28.',
    remediationActivity:
      'Build a 3 by 5 rectangle from square crackers or sticky notes. Have the child pat each square while counting the area, then trace each outside edge while counting the perimeter. Name jobs such as carpet, fence, paint, and frame, and ask which count each one needs.',
    studentFeedback:
      'It looks like area and perimeter traded places. Area counts the squares that cover the inside. Perimeter is the distance around the outside.',
  },
  {
    id: 'perimeter-two-sides',
    chapterId: 'rectangle-perimeter',
    title: 'Counts only two sides of a perimeter',
    description:
      'Uses one length and one width as the whole way around a rectangle. For example, gives 11 as the perimeter of a 7 by 4 rectangle instead of 22.',
    remediationActivity:
      'Have the child measure a book’s length and width, add them, and cut a string that long. Try to wrap the string around the edge of the cover. Ask how far it reaches and what is missing. Sketch the book, label all four sides, and add again.',
    studentFeedback:
      'It looks like you counted only two sides. That goes just halfway around. A rectangle’s perimeter has two lengths and two widths.',
  },
  {
    id: 'area-unit-linear',
    chapterId: 'rectangle-area',
    title: 'Mixes up units and square units',
    description:
      'Labels an area with a length unit, or a length with a square unit. For example, gives the area of a rug that is 7 feet by 4 feet as 28 feet instead of 28 square feet.',
    remediationActivity:
      'Cut a 1-inch piece of string and a paper square 1 inch on each side. Ask the child which one could be repeated to cover a playing card, and which to go along its edge. Estimate both amounts, saying “square inches” or “inches” each time. Repeat with an envelope.',
    studentFeedback:
      'It looks like units and square units got mixed up. Area counts squares, so it uses square units. A length or a perimeter uses length units, like feet or meters.',
  },
  {
    id: 'conversion-direction-reversed',
    chapterId: 'customary-conversion',
    title: 'Divides when changing to a smaller unit',
    description:
      'Expects a smaller unit to give a smaller number, and so divides instead of multiplying. For example, changes 24 feet to 2 inches instead of 288 inches.',
    remediationActivity:
      'Have the child measure a table in forks. Before measuring it again in paper clips, ask whether the count will be greater or less. Find how many clips match one fork, multiply to predict the count, and check. Then ask the same about feet and inches.',
    studentFeedback:
      'It looks like you divided to change to a smaller unit. It takes more small units to make the same amount, so multiply.',
  },
  {
    id: 'conversion-factor-substituted',
    chapterId: 'metric-conversion',
    title: 'Uses the wrong conversion number',
    description:
      'Converts with 10, 100, or a number that belongs to another pair of units. For example, changes 5 kilograms to 500 grams instead of 5,000 grams.',
    remediationActivity:
      'Look at a tape measure, a measuring cup, and a food package together. Have the child make a card for each fact you find, such as “1 liter is 1,000 milliliters” or “1 foot is 12 inches.” Call out “3 liters” or “4 feet,” and have the child pick the right card before multiplying.',
    studentFeedback:
      'It looks like you used a number that belongs to different units. Each pair of units has its own number. First ask how many small units make 1 large unit.',
  },
  {
    id: 'time-base-100',
    chapterId: 'time-conversion',
    title: 'Counts 100 minutes in an hour',
    description:
      'Trades an hour or a minute for 100 smaller units instead of 60. For example, says that 1 hour 20 minutes is 120 minutes instead of 80 minutes.',
    remediationActivity:
      'Draw a clock on a paper plate and use a pencil as the minute hand. Have the child turn it through one full hour, counting by fives, and then keep counting for 20 more minutes. Write 60 + 20 = 80. Repeat for 1 hour 45 minutes and for 2 hours.',
    studentFeedback:
      'It looks like you used 100 where time uses 60. An hour has 60 minutes, and a minute has 60 seconds.',
  },
  {
    id: 'mixed-units-not-converted',
    chapterId: 'measurement-word-problems',
    title: 'Combines different units without converting',
    description:
      'Adds, subtracts, or compares numbers while ignoring their units. For example, says that 3 meters and 45 centimeters make 48 centimeters instead of 345 centimeters.',
    remediationActivity:
      'Lay a 2-foot string and a 3-inch string end to end, and ask: “2 and 3 make 5, so is this 5 inches?” Have the child measure it, then write both lengths in inches and add. Try the same question with 2 dollars and 3 pennies.',
    studentFeedback:
      'It looks like you used the numbers without their units. Change the amounts to the same unit first. Then you can work with them or compare them.',
  },
  {
    id: 'elapsed-time-componentwise',
    chapterId: 'elapsed-time',
    title: 'Subtracts hours and minutes separately',
    description:
      'Subtracts the hours, then takes the smaller minutes from the larger, whichever time they belong to. For example, says that 2:45 to 3:20 is 1 hour 25 minutes instead of 35 minutes.',
    remediationActivity:
      'Put papers marked 2:45, 3:00, and 3:20 in a line on the floor. Have the child step from each one to the next, call out the minutes, and add them. Ask whether a full hour went by. Repeat with the start and end times of tonight’s dinner.',
    studentFeedback:
      'It looks like you worked on the hours and the minutes separately. Try jumping to a full hour first. Then count the rest of the time from there.',
  },
  {
    id: 'scale-offset-ignored',
    chapterId: 'ruler-measurement-data',
    title: 'Reads the end mark without checking the start',
    description:
      'Reads the far end of a ruler or protractor even when the measurement does not start at 0. For example, says that a crayon lying from the 1-inch mark to the 4-inch mark is 4 inches long instead of 3.',
    remediationActivity:
      'Have the child measure a crayon from the 0 mark of a ruler. Slide it to start at 2, and ask whether the crayon grew. Count the spaces that it covers, then subtract the start from the end to get the same length. Try two more starting marks.',
    studentFeedback:
      'It looks like you read just the mark at one end. This measurement does not start at 0. Count from the start mark to the end mark, or subtract.',
  },
];
