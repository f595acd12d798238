package sensors

import "hostdeck/server/protocol"

// Facts describes the computer.
type Facts struct {
	Name            string
	Kind            protocol.MachineKind
	Chip            protocol.Chip
	CoreCount       int
	OSName          string
	HelperInstalled bool
}

// GetFacts performs no I/O. HelperInstalled and Kind can change while the sampler runs.
func (s *Sampler) GetFacts() Facts {
	facts := Facts{
		Name:            s.identity.Name,
		Kind:            protocol.MachineKindDesktop,
		Chip:            s.identity.Chip,
		CoreCount:       s.coreCount,
		OSName:          s.identity.OSName,
		HelperInstalled: s.identity.HelperInstalled,
	}
	if s.isLaptop.Load() {
		facts.Kind = protocol.MachineKindLaptop
	}
	if helper := s.probes.helper.getValue(); helper != nil {
		facts.HelperInstalled = helper.IsInstalled
	}
	return facts
}
