package outbox

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/cases"
	"offramp/server/internal/model"
)

var errDependencyFailed = apperror.New(api.ErrorCodeDependencyFailed, "an earlier item of the same case was not applied")

// batch holds the state of one request while its commands are applied in order.
type batch struct {
	service        *Service
	actor          model.Actor
	receipts       receiptCache
	blockedCaseIDs map[uuid.UUID]bool
	changedCases   changedCaseSet
	results        []api.OutboxItemResult
}

func newBatch(service *Service, actor model.Actor, commands []command) *batch {
	return &batch{
		service:        service,
		actor:          actor,
		receipts:       receiptCache{userID: actor.UserID, commands: commands},
		blockedCaseIDs: map[uuid.UUID]bool{},
		results:        make([]api.OutboxItemResult, 0, len(commands)),
	}
}

// applyGroup applies one command, or several new cases. Those share a transaction if all of them succeed.
func (b *batch) applyGroup(ctx context.Context, commands []command) {
	if len(commands) > 1 && b.createCases(ctx, commands...) == nil {
		return
	}
	for _, command := range commands {
		if b.reportReplay(command) {
			continue
		}
		if err := b.applyCommand(ctx, command); err != nil {
			b.reportError(ctx, command, err)
		}
	}
}

func (b *batch) createCases(ctx context.Context, commands ...command) error {
	payloads := make([]api.CasePayload, len(commands))
	receipts := make([]model.OutboxReceipt, len(commands))
	for index, command := range commands {
		if b.blockedCaseIDs[command.caseID] {
			return errDependencyFailed
		}
		payloads[index], receipts[index] = command.payload.(api.CasePayload), b.receipts.buildReceipt(command)
	}
	createdCases, err := b.service.Cases.CreateCases(ctx, b.actor, payloads, receipts...)
	if err != nil {
		return err
	}
	b.changedCases.createdCases = append(b.changedCases.createdCases, createdCases...)
	for _, command := range commands {
		b.addResult(command, api.OutboxItemStatusApplied, nil)
	}
	return nil
}

// applyCommand adds the result of command if it succeeds, and otherwise returns its error.
func (b *batch) applyCommand(ctx context.Context, command command) error {
	if b.blockedCaseIDs[command.caseID] {
		return errDependencyFailed
	}
	receipt, err := b.receipts.buildReceipt(command), command.decodeError
	switch payload := command.payload.(type) {
	case api.CasePayload:
		return b.createCases(ctx, command)
	case api.ReferralPayload:
		err = b.service.Cases.AddReferral(ctx, b.actor, payload, receipt)
	case api.AddendumPayload:
		err = b.service.Cases.AddAddendum(ctx, b.actor, payload, receipt)
	case api.StatusEventPayload:
		err = b.service.Cases.ChangeStatus(ctx, b.actor, payload, receipt)
	case api.ReferralOutcomePayload:
		err = b.service.Cases.RecordOutcome(ctx, b.actor, payload, receipt)
	case api.CaseViewPayload:
		err = b.service.Cases.RecordView(ctx, b.actor, payload, receipt)
	}
	if err != nil {
		return err
	}
	b.changedCases.addModified(receipt.CaseID)
	b.addResult(command, api.OutboxItemStatusApplied, nil)
	return nil
}

// reportReplay answers duplicate and returns true if command has a cached receipt.
func (b *batch) reportReplay(command command) bool {
	receipt, ok := b.receipts.findReceipt(command)
	if ok {
		b.changedCases.addReplayed(receipt.CaseID)
		b.addResult(command, api.OutboxItemStatusDuplicate, nil)
	}
	return ok
}

// reportError adds the result of a command that was not applied. A replay always ends here, on a rule
// or on its receipt's primary key, so a batch without errors never has to read the receipts.
func (b *batch) reportError(ctx context.Context, command command, err error) {
	if reloadError := b.receipts.reloadReceipts(b.service.DB.WithContext(ctx)); reloadError != nil {
		err = reloadError
	}
	if b.reportReplay(command) {
		return
	}
	switch {
	case errors.Is(err, cases.ErrAlreadyStored):
		b.changedCases.addReplayed(&command.caseID)
		b.addResult(command, api.OutboxItemStatusDuplicate, nil)
	case errors.Is(err, errDependencyFailed):
		b.addResult(command, api.OutboxItemStatusFailed, err)
	case apperror.IsRefusal(err):
		b.addResult(command, api.OutboxItemStatusRejected, err)
	default:
		b.service.Logger.ErrorContext(ctx, "outbox item failed",
			"userId", b.actor.UserID, "caseId", command.caseID, "error", apperror.Redact(err))
		b.addResult(command, api.OutboxItemStatusFailed, err)
	}
}

func (b *batch) addResult(command command, status api.OutboxItemStatus, err error) {
	result := api.OutboxItemResult{ID: command.itemID, Status: status}
	if err != nil {
		result.Error = new(apperror.ToAPI(err))
		blocksCase := status == api.OutboxItemStatusFailed || command.entity == api.OutboxEntityCase
		if blocksCase && command.caseID != uuid.Nil {
			b.blockedCaseIDs[command.caseID] = true
		}
	}
	b.results = append(b.results, result)
}
