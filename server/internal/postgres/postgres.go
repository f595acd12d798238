// Package postgres opens the connection pool, migrates the schema and runs transactions.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"hostdeck/server/migrations"
)

// AsynchronousCommit is a WHERE condition that lets its transaction commit without waiting for
// the disk. Use it only for a write that is repeated if a database crash loses it.
const AsynchronousCommit = `set_config('synchronous_commit', 'off', true) IS NOT NULL`

// Querier is a DB or a Tx.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// DB is the connection pool.
type DB struct {
	*pgxpool.Pool
}

// Tx is a transaction that can defer side effects until it has committed.
type Tx struct {
	pgx.Tx
	commitCallbacks []func()
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string, poolSize int32) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = poolSize
	config.AfterConnect = func(ctx context.Context, conn *pgx.Conn) error {
		conn.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		// Compiling a plan takes longer than any query of this server.
		_, err := conn.Exec(ctx, "SET jit = off")
		return err
	}
	if err := applyMigrations(config.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate the database: %w", err)
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create the connection pool: %w", err)
	}
	return &DB{pool}, nil
}

func applyMigrations(config *pgx.ConnConfig) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	database := stdlib.OpenDB(*config)
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return errors.Join(err, database.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// InTx runs operation in a transaction, which commits if operation returns nil.
func (db *DB) InTx(ctx context.Context, operation func(tx *Tx) error) error {
	tx := &Tx{}
	err := pgx.BeginFunc(ctx, db.Pool, func(inner pgx.Tx) error {
		tx.Tx = inner
		return operation(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// AfterCommit schedules callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// QueryRows runs a query and converts each row with scan. The result is never nil on success.
func QueryRows[T any](ctx context.Context, q Querier, scan pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := q.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// QueryOne is QueryRows for a single row. It returns pgx.ErrNoRows if there is none.
func QueryOne[T any](ctx context.Context, q Querier, scan pgx.RowToFunc[T], sql string, args ...any) (T, error) {
	rows, err := q.Query(ctx, sql, args...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, scan)
}
