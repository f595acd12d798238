package hardware

import "math"

// Range is the inclusive range of values that a working sensor reports.
type Range struct {
	Minimum float64
	Maximum float64
}

// Sensors report 0, 65535 and similar values when they have no measurement.
var (
	PercentRange    = Range{0, 100}
	CelsiusRange    = Range{15, 125}
	WattsRange      = Range{0.01, 2000}
	VoltsRange      = Range{4, 60}
	DrainRange      = Range{0, 300}
	MinutesRange    = Range{1, 48 * 60}
	CycleCountRange = Range{0, 20000}
	healthRange     = Range{1, 130}
)

// Contains reports whether value is in the range. NaN is not.
func (r Range) Contains(value float64) bool {
	return value >= r.Minimum && value <= r.Maximum
}

// Filter returns value rounded to two decimals, or nil if it is outside the range.
func (r Range) Filter(value float64) *float64 {
	if !r.Contains(value) {
		return nil
	}
	return new(Round(value, 2))
}

// FilterInt returns value rounded to an integer, or nil if it is outside the range.
func (r Range) FilterInt(value float64) *int {
	if !r.Contains(value) {
		return nil
	}
	return new(int(math.Round(value)))
}

// Round rounds value to decimalCount decimals.
func Round(value float64, decimalCount int) float64 {
	scale := math.Pow10(decimalCount)
	return math.Round(value*scale) / scale
}
