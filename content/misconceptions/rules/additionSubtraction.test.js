import {
  applyAdditionCarryOmitted,
  applyBorrowAcrossZero,
  applyBorrowFromZero,
  applyBorrowNoDecrement,
  applyOperandsLeftAligned,
  applySmallerFromLarger,
} from './additionSubtraction.js';

describe('addition and subtraction rules', () => {
  it('drops every carry', () => {
    expect(applyAdditionCarryOmitted([4678, 2547])).toEqual({
      response: 6115,
      misconceptionId: 'addition-carry-omitted',
    });
  });

  it('writes the leftmost column sum in full', () => {
    expect(applyAdditionCarryOmitted([8678, 5547, 19])).toEqual({
      response: 13_124,
      misconceptionId: 'addition-carry-omitted',
    });
  });

  it('left-aligns addends', () => {
    expect(applyOperandsLeftAligned([5243, 316])).toEqual({
      response: 8403,
      misconceptionId: 'operands-left-aligned',
    });
  });

  it('takes the smaller digit from the larger digit', () => {
    expect(applySmallerFromLarger(5243, 1867)).toEqual({
      response: 4624,
      misconceptionId: 'smaller-from-larger',
    });
  });

  it('borrows without decrementing the next column', () => {
    expect(applyBorrowNoDecrement(5243, 1867)).toEqual({
      response: 4486,
      misconceptionId: 'borrow-no-decrement',
    });
  });

  it('stops a borrow after changing 0 to 9', () => {
    expect(applyBorrowFromZero(7503, 2148)).toEqual({
      response: 5455,
      misconceptionId: 'borrow-from-zero',
    });
  });

  it('skips a 0 to borrow', () => {
    expect(applyBorrowAcrossZero(7503, 2148)).toEqual({
      response: 5265,
      misconceptionId: 'borrow-across-zero',
    });
  });

  it('decrements the same digit once for each skipped 0', () => {
    expect(applyBorrowAcrossZero(7003, 2148)).toEqual({
      response: 2965,
      misconceptionId: 'borrow-across-zero',
    });
  });
});
